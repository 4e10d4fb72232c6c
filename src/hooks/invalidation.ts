/** The first element of the key of each query that reads the library. */
export const LIBRARY_QUERY_KEY = "library";
