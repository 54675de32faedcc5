export const downloads = {
	download: "Download",
	downloadAll: "Download all",
	cancel: "Cancel download",
	retry: "Retry download",
	remove: "Remove download",
	removeAll: "Remove all",
	removeTrack: "Remove download of {{title}}",
	cancelTrack: "Cancel download of {{title}}",
	manage: "Manage downloads",
	summary_one: "{{count, number}} song on this device",
	summary_other: "{{count, number}} songs on this device",
	usedSpace: "{{size}} on this device",
	remaining_one: "{{count, number}} song left",
	remaining_other: "{{count, number}} songs left",
	unavailable: "Not available offline",
	status: {
		pending: "Downloading",
		failed: "Download failed",
		downloaded: "Downloaded",
	},
	deferred: {
		offline: "The download starts when you're back online",
		cellular: "The download starts when you're on Wi-Fi",
	},
	paused: {
		offline: "Waiting for a connection",
		cellular: "Waiting for Wi-Fi",
		storageFull: "Storage full",
	},
	removal: {
		title_one: "Remove this download?",
		title_other: "Remove {{count, number}} downloads?",
		message_one:
			"The song stays in your library, but needs a connection to play.",
		message_other:
			"The songs stay in your library, but need a connection to play.",
		listMessage:
			"The songs stay in your library, but need a connection to play. Those that you also downloaded another way stay on this device.",
		onlyCopies_one:
			"{{count, number}} song is no longer in your library. Its download may be the only copy, and can't be downloaded again.",
		onlyCopies_other:
			"{{count, number}} songs are no longer in your library. Their downloads may be the only copies, and can't be downloaded again.",
		confirm: "Remove",
	},
	storageFullMessage:
		"This device is out of space, so downloads have stopped. The songs that finished are still here. Free up some space to get the rest.",
	offline: {
		title: "Offline",
		message: "Only downloaded songs can play.",
		unsentEdits_one: "{{count, number}} change will sync later.",
		unsentEdits_other: "{{count, number}} changes will sync later.",
		emptyTitle: "Nothing downloaded here",
		emptyMessage:
			"Your music is safe, and shows again when you're back online. Download it then to play it without a connection.",
	},
	sections: {
		onlyCopies: "Only on this device",
		pending: "Next to download",
		downloaded: "Downloaded",
	},
	empty: {
		title: "No downloads yet",
		message:
			"Download an album, a playlist or your Favorites, and it plays with no connection.",
		action: "Browse albums",
	},
	evicted: {
		title_one: "{{count, number}} download went missing",
		title_other: "{{count, number}} downloads went missing",
		message_one:
			"Your device cleared it to free up space. Cratewell downloads it again.",
		message_other:
			"Your device cleared them to free up space. Cratewell downloads them again.",
	},
	onlyCopies: {
		title_one: "{{count, number}} song is no longer in your library",
		title_other: "{{count, number}} songs are no longer in your library",
		message_one:
			"Its download may be the only copy. Save the file, then upload it again.",
		message_other:
			"Their downloads may be the only copies. Save the files, then upload them again.",
		save: "Save the file of {{title}}",
	},
	settings: {
		wifiOnly: "Download on Wi-Fi only",
		wifiOnlyDescription: "Downloads wait while you're on cellular.",
		install: "Install Cratewell",
		installDescription: "Opens in its own window, even offline.",
	},
	update: {
		title: "An update is ready",
		action: "Reload",
		closeOtherTabs: "Close Cratewell's other tabs and windows first",
	},
} as const;
