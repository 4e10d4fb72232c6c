export const backup = {
	title: "Backup",
	backUpNow: "Back up now",
	summary: "{{documents}} · {{size}}",
	drive: {
		title: "Google Drive",
		connect: "Connect Google Drive",
		connectDetail: "Free and optional",
		reconnect: "Reconnect Google Drive",
		continue: "Continue",
		explanation: {
			storage:
				"Backups go to a Leafkeep folder in your own Drive. Each phone keeps its latest three.",
			transit:
				"They pass through our server, unsaved. Unless you encrypt them, they are plain zips.",
			access: "Leafkeep can’t see your other Drive files.",
		},
		connectedAs: "Connected as {{email}}",
		disconnect: "Disconnect",
		disconnectDetail: "Your backups stay in your Drive",
		disconnected: "Google Drive disconnected",
	},
	automatic: {
		label: "Back up automatically",
		detail: "After each change, while the app is open",
		wifiDetail: "After each change, on Wi-Fi, while the app is open",
		mobileData: "Use mobile data",
		mobileDataDetail: "For automatic backups without Wi-Fi",
		running: "Backing up",
		waitingForWifi: "The automatic backup is waiting for Wi-Fi.",
		question: "Back up automatically?",
		questionDetail:
			"So far Leafkeep has backed up only when you asked. It can now send each change to your Drive, on Wi-Fi, while it is open.",
		accept: "Turn on",
		decline: "No thanks",
	},
	reminder: {
		setUp: "Set up backup",
		offer: "Your Drive has a backup.",
		dismiss: "Dismiss",
	},
	list: {
		thisPhone: "{{phoneName}} (this phone)",
		unnamedPhone: "Unnamed phone",
		encrypted: "Encrypted",
		kept: "Kept",
		lacksPages_one: "Lacks pages of {{count, number}} document",
		lacksPages_other: "Lacks pages of {{count, number}} documents",
		lostSource: "May lack pages: a part is missing or damaged",
		showEarlier_one: "Show {{count, number}} earlier version",
		showEarlier_other: "Show {{count, number}} earlier versions",
		hideEarlier_one: "Hide the earlier version",
		hideEarlier_other: "Hide the earlier versions",
		moreActions: "More actions for {{time}}",
		keepDetail: "Leafkeep never removes a kept backup by itself",
		stopKeeping: "Stop keeping",
		stopKeepingDetail: "Newer backups from its phone may replace it",
		nowKept: "Backup kept",
		noLongerKept: "Backup no longer kept",
		deleteTitle: "Delete this backup?",
		deleteMessage_zero: "It goes to Drive’s bin, and is deleted for good after 30 days.",
		deleteMessage_one:
			"It goes to Drive’s bin with its earlier version, and is deleted for good after 30 days.",
		deleteMessage_other:
			"It goes to Drive’s bin with its {{count, number}} earlier versions, and is deleted for good after 30 days.",
		trashed: "Backup moved to Drive’s bin",
	},
	status: {
		complete: { backup: "Backup complete", restore: "Restore complete" },
		failed: { backup: "Backup failed", restore: "Restore failed" },
		none: "No backup yet",
		noneDetail: "Your documents exist only on this phone. Phone backups don’t include them.",
		fileOnly: "No Drive backup",
		fileOnlyDetail: "Apart from backup files you saved, your documents exist only on this phone.",
		changed: "Changes since the last backup",
		changedDetail: "Your latest changes exist only on this phone.",
		changedSinceFile: "Changes since the last backup file",
		unchangedSinceFile: "Nothing has changed since your last backup file.",
		unchanged: "Nothing has changed. Your last backup is still in Drive.",
		partMissing: "Part of the backup is missing from Drive",
		unprotected_one: "{{count, number}} document is in no backup.",
		unprotected_other: "{{count, number}} documents are in no backup.",
		onlyInFile_one: "{{count, number}} document is in a backup file, but not in Drive.",
		onlyInFile_other: "{{count, number}} documents are in a backup file, but not in Drive.",
		unverified: "Leafkeep can’t check right now that it is still in Drive.",
		libraryUnchanged: "Nothing on this phone was changed.",
		incomplete_one: "Backed up, but {{count, number}} document is incomplete",
		incomplete_other: "Backed up, but {{count, number}} documents are incomplete",
		lastBackup: "Last backup: {{time}}",
	},
	progress: {
		preparing: "Preparing…",
		packing: "Packing {{processed}} of {{total}}",
		uploading: "Uploading {{processed}} of {{total}}",
		pruning: "Finishing…",
		downloading: "Downloading {{processed}} of {{total}}",
		copying: "Reading {{processed}} of {{total}}",
		unpacking: "Unpacking {{processed}} of {{total}}",
		keepOpen: "Keep Leafkeep open. You can go on using it.",
	},
	file: {
		save: "Save a backup file",
		saveDetail: "One zip to keep wherever you like",
		lastFile: "Last file: {{time}}",
	},
	offer: {
		title: "This Drive has a backup",
		message: "Do you want to bring those documents to this phone?",
		decline: "Not now",
	},
	omissions: {
		title: "Some pages were left out",
		message:
			"They are missing or damaged on this phone. Everything else is in the backup. An older backup may still hold them.",
		wholeDocument: "Whole document",
		more_one: "and {{count, number}} more document",
		more_other: "and {{count, number}} more documents",
	},
	pruning: {
		title_one: "Keep this older backup?",
		title_other: "Keep these older backups?",
		moreDocuments_one:
			"Leafkeep normally keeps the latest three, but this one holds far more documents than they do.",
		moreDocuments_other:
			"Leafkeep normally keeps the latest three, but these hold far more documents than they do.",
		omissions_one:
			"Leafkeep normally keeps the latest three, but this one may hold the pages that were just left out.",
		omissions_other:
			"Leafkeep normally keeps the latest three, but these may hold the pages that were just left out.",
		otherLibrary_one:
			"Leafkeep normally keeps the latest three, but this one may hold documents that this phone no longer has.",
		otherLibrary_other:
			"Leafkeep normally keeps the latest three, but these may hold documents that this phone no longer has.",
		consequence:
			"A backup you keep stays until you delete it. A deleted one stays in Drive’s bin for 30 days.",
		keep: "Keep",
		trashed_one: "An older backup with pages found in no other is in Drive’s bin for 30 days.",
		trashed_other:
			"{{count, number}} older backups with pages found in no other are in Drive’s bin for 30 days.",
	},
	plain: {
		title_one: "Delete the unencrypted backup?",
		title_other: "Delete the unencrypted backups?",
		message_one:
			"Your new backup is encrypted. This earlier one from this phone can still be read without the key.",
		message_other:
			"Your new backup is encrypted. These earlier ones from this phone can still be read without the key.",
		consequence:
			"One that holds pages found in no encrypted backup goes to Drive’s bin for 30 days. Any other is deleted for good.",
		deleted: "Deleted from Drive",
		trashed_one:
			"{{count, number}} unencrypted backup is in Drive’s bin. Empty the bin to remove it now.",
		trashed_other:
			"{{count, number}} unencrypted backups are in Drive’s bin. Empty the bin to remove them now.",
	},
	restore: {
		loading: "Looking for backups…",
		empty: "No backups in this Drive",
		emptyDetail: "They may be in another Google account.",
		switchAccount: "Use another account",
	},
	errors: {
		noConnection: "No connection, try again later",
		timeout: "Nothing moved for 60 seconds. Check your connection and try again.",
		reconnectRequired: "Leafkeep no longer has access to your Drive. Reconnect to go on.",
		blockedByAdmin:
			"Your organisation’s administrator doesn’t allow Leafkeep to use this Google account. Ask them, or use another account.",
		driveUnavailable: "Google Drive isn’t responding right now. Try again later.",
		rateLimited: "There were too many requests to Google Drive. Try again later.",
		driveFull: "Your Google Drive is full. Free some space there and try again.",
		tooLarge: "A Drive backup can be 15 GB at most. Save a backup file instead.",
		uploadDamaged: "The backup was damaged on its way to Drive. Try again.",
		backupNotFound: "This backup is no longer in your Drive.",
		encryptedBackupMissing:
			"The encrypted backup is no longer in your Drive, so nothing was deleted.",
		serverError: "The backup service isn’t working right now. Try again later.",
		interrupted: "Leafkeep was closed before it finished.",
		notSetUp: "Drive backup is not set up in this version of the app.",
		notConnected: "Connect Google Drive first.",
		connectFailed: "Google Drive wasn’t connected. Try again.",
		driveScopeDenied: "Leafkeep needs access to Drive. Connect again and tick the Drive box.",
		emptyLibrary: "There are no documents to back up yet.",
		nothingReadable: "None of your documents could be read, so no backup was made.",
		fileUnreadable: "This file couldn’t be read. Download it to the phone and try again.",
		busy: "A backup or restore is already running.",
		cancelled: "Cancelled",
	},
};
