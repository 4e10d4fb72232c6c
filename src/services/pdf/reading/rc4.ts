/** Returns a function that decrypts successive parts of one message in place. */
export function createRc4Cipher(key: Uint8Array): (bytes: Uint8Array) => Uint8Array {
	const state = new Uint8Array(256);
	for (let i = 0; i < 256; i++) state[i] = i;
	for (let i = 0, j = 0; i < 256; i++) {
		const value = state[i];
		j = (j + value + key[i % key.length]) & 255;
		state[i] = state[j];
		state[j] = value;
	}
	let i = 0;
	let j = 0;
	return (bytes) => {
		for (let offset = 0, { length } = bytes; offset < length; offset++) {
			i = (i + 1) & 255;
			const value = state[i];
			j = (j + value) & 255;
			state[i] = state[j];
			state[j] = value;
			bytes[offset] ^= state[(state[i] + value) & 255];
		}
		return bytes;
	};
}
