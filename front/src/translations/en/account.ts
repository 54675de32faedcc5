export const account = {
	title: "Account",
	planName: "{{plan}} plan",
	upgrade: "Upgrade",
	upgradeFrom: {
		free: "Upgrade to Plus or Pro",
		plus: "Upgrade to Pro",
		pro: "View your plan",
	},
	musicSection: "Your music",
	accountSection: "Your account",
	version: "Cratewell {{version}}",
	loadFailed: "This couldn't be loaded",
	offline: {
		title: "You're offline",
		message: "This page loads when you're back online.",
	},
	appearance: {
		title: "Appearance",
		theme: "Theme",
		system: "Auto",
		light: "Light",
		dark: "Dark",
	},
	overage: {
		title: "{{size}} over your plan",
		message: "New uploads are on hold.",
	},
	plans: {
		title: "Plans",
		names: { free: "Free", plus: "Plus", pro: "Pro" },
		pitch: "Every plan has every feature. Only the storage differs.",
		period: "Billing period",
		periods: { month: "Monthly", year: "Yearly" },
		perPeriod: { month: "a month", year: "a year" },
		capacity:
			"About {{songCount, number}} songs, or {{albumCount, number}} lossless albums",
		current: "Your plan",
		activeUntil: "Active until {{date}}",
		buy: "Get {{plan}}",
		switchTo: { month: "Switch to monthly", year: "Switch to yearly" },
		activated: "You're on {{plan}}, with {{quota}} of storage.",
		delayed:
			"Purchase complete. Your plan starts as soon as Cratewell can be reached.",
		unavailable: "Plans can't be bought in this build",
		unavailableMessage:
			"For more storage, ask the people who run your Cratewell service.",
		offline: "Go online to change your plan",
		pricesFailed: "The store's prices couldn't be loaded",
		terms: "A subscription renews until you cancel it in the store where you bought it. If it ends, all your music stays and plays. Only new uploads wait until you fit your plan again.",
		restore: "Restore purchases",
		restored: "Purchases restored. You're on {{plan}}.",
		nothingToRestore: "The store has no active subscription to restore.",
		restoreUnavailable:
			"Purchases can't be made or restored in this build.",
	},
	devices: {
		title: "Devices",
		introduction:
			"Sign out any device that you don't use or recognize. It loses access right away.",
		current: "This device",
		others: "Other devices",
		signedIn: "Signed in {{date}}",
		justActive: "Active just now",
		lastActive: "Active {{distance}} ago",
		none: "No other devices",
		noneMessage:
			"Sign in with {{email}} on a phone, tablet or computer to play your music there.",
		signOut: "Sign out {{name}}",
		confirmTitle: "Sign out {{name}}?",
		confirmMessage: "It needs a new code to open your library again.",
		signedOut: "{{name}} is signed out",
	},
	deleted: {
		title: "Recently deleted",
		summary: "Restore songs for {{days}} days",
		introduction:
			"Deleted songs stay here for {{days}} days and don't use your storage. Beyond {{quota}}, the oldest go sooner.",
		emptyTitle: "Nothing here",
		emptyMessage:
			"Songs that you delete stay here for {{days}} days, in case you change your mind.",
		daysLeft_one: "{{count}} day left",
		daysLeft_other: "{{count}} days left",
		restore: "Restore",
		restoreAlbum: "Restore {{count, number}} songs from this album",
		restoreAll: "Restore all",
		restored_one: "Restored {{count, number}} song",
		restored_other: "Restored {{count, number}} songs",
		duplicates_one: "{{count, number}} song is already in your library",
		duplicates_other: "{{count, number}} songs are already in your library",
		purge: "Delete for good",
		purgeAll: "Delete all",
		purgeTitle_one: "Delete “{{title}}” for good?",
		purgeTitle_other: "Delete {{count, number}} songs for good?",
		purgeMessage:
			"This can't be undone. If Cratewell holds your only copy, it will be gone.",
	},
	export: {
		title: "Export library",
		summary: "Save everything as one zip",
		introduction:
			"Your music is yours. Take all of it with you at any time, on any plan.",
		contents: "In the zip",
		originals: "Your original files",
		originalsMessage:
			"Exactly as you uploaded them, with their names and folders.",
		playlists: "Playlists",
		playlistsMessage: "As M3U8 files, which most music players open.",
		edits: "Edits, lyrics and play counts",
		editsMessage: "In one JSON file, with your favorites.",
		covers: "Covers that you replaced",
		coversMessage: "At full size, beside their songs.",
		start: "Export {{size}}",
		started: "Your browser is saving the zip",
		advice: "An interrupted export starts over, so use a steady connection.",
		empty: "There's nothing to export until you upload some music.",
		saveTrack: "Save original file",
		saveAlbum: "Save original files",
	},
	data: {
		title: "The data we keep",
		introduction:
			"All of this is linked to your account, and goes when you delete the account. The app has no ads or third-party trackers.",
		section: "On the server",
		choices: "Your choices",
		contact: {
			label: "Contact info",
			description:
				"Your email address, for sign-in codes and notices about your account.",
		},
		content: {
			label: "Uploaded content",
			description:
				"Your audio files, with their names, tags, covers and lyrics, and your playlists.",
		},
		purchases: {
			label: "Purchases",
			description:
				"Your plan, its end date and the store's purchase ID. We never see your payment details.",
		},
		searches: {
			label: "Search history",
			description:
				"The searches that you acted on. You can clear them in Search.",
		},
		identifiers: {
			label: "Identifiers",
			description:
				"A random ID for your account, and a name and random ID for each device.",
		},
		usage: {
			label: "Usage",
			description:
				"Play counts, favorites, each device's queue and position, and when it was last active.",
		},
		diagnostics: {
			label: "Diagnostics",
			description:
				"Where in the app an error happened, for {{days}} days. Never file names or anything that you typed.",
		},
	},
	signOut: {
		label: "Sign out",
		sending: "Sending your latest edits…",
		title: "Sign out?",
		message:
			"This removes your downloads and unfinished uploads from this device. Your library stays in Cratewell.",
		unsentTitle_one: "{{count, number}} change hasn't been sent",
		unsentTitle_other: "{{count, number}} changes haven't been sent",
		unsentMessage:
			"Cratewell can't be reached. If you sign out now, you lose the unsent changes, and your downloads leave this device.",
		discard: "Sign out anyway",
		stay: "Stay signed in",
	},
	deletion: {
		title: "Delete account",
		section: "This can't be undone",
		music: "All your music is erased",
		musicMessage:
			"Every song, playlist and edit, Recently deleted included.",
		devices: "Every device is signed out",
		devicesMessage:
			"Their downloads are erased the next time they connect.",
		billing: "Store billing goes on",
		billingMessage:
			"Deleting your account doesn't cancel a subscription. Cancel it in the store where you bought it.",
		exportFirst: "Export your library first",
		field: "To confirm, type {{email}}",
		mismatch: "That isn't this account's email address",
		confirm: "Delete my account",
	},
	crash: {
		title: "Something went wrong",
		message:
			"This screen couldn't be shown. Your music and your saved edits are safe.",
		startupMessage:
			"Cratewell couldn't open its data on this device. Check that there's free space and that storage is allowed.",
		restart: "Restart Cratewell",
	},
} as const;
