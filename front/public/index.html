<!doctype html>
<html lang="en">
	<head>
		<meta charset="utf-8">
		<meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content">
		<meta name="description" content="Your own music, on every device.">
		<meta name="theme-color" content="#efefef" media="(prefers-color-scheme: light)">
		<meta name="theme-color" content="#242120" media="(prefers-color-scheme: dark)">
		<link rel="manifest" href="/manifest.webmanifest">
		<link rel="apple-touch-icon" href="/icons/maskable.png">
		<title>Cratewell</title>
		<style>
			html { color-scheme: light dark; background: light-dark(#efefef, #242120); }
			html.light { color-scheme: light; }
			html.dark { color-scheme: dark; }
			html, body, #root { height: 100%; }
			body { margin: 0; overflow: hidden; -webkit-font-smoothing: antialiased; }
			#root { display: flex; }
			* { scrollbar-width: thin; scrollbar-color: #8888 transparent; }
			:focus-visible { outline: 2px solid light-dark(#242120, #fff); outline-offset: -2px; }
		</style>
	</head>
	<body>
		<noscript>Cratewell needs JavaScript.</noscript>
		<div id="root"></div>
	</body>
</html>
