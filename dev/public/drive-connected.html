<!doctype html>
<html lang="en">
	<head>
		<meta charset="utf-8" />
		<title>Returning to Leafkeep</title>
		<script>
			window.opener.postMessage(window.location.href, window.location.origin);
		</script>
	</head>
	<body></body>
</html>
