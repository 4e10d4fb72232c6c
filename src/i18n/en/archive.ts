export const archive = {
	restore: {
		intro: "Choose a backup to compare with this phone. Nothing changes until you confirm.",
		connectDetail: "See the backups in your account",
		fileTitle: "Backup file",
		backToList: "Back to backups",
		pickFile: "Choose a backup file",
		pickFileDetail: "A zip made by Leafkeep",
		waitForBackup: "You can restore when it has finished.",
		running: {
			backup: "A backup is running",
			restore: "Restoring your documents",
			fileInspection: "Opening the backup file",
		},
		runningDetail:
			"Keep Leafkeep open. Nothing on this phone is replaced until every file has been checked.",
	},
	compare: {
		title: "Restore this backup",
		onlyInBackup: "Only in the backup ({{count, number}})",
		onlyOnPhone: "Only on this phone ({{count, number}})",
		different: "Different ({{count, number}})",
		lacking: "Missing from this backup ({{count, number}})",
		showAll: "Show all {{count, number}}",
		identical_one: "{{count, number}} document is the same in both.",
		identical_other: "{{count, number}} documents are the same in both.",
		willAdd_zero: "This phone already has every document of this backup.",
		willAdd_one:
			"Adding brings back {{count, number}} document, and deletes or overwrites nothing.",
		willAdd_other:
			"Adding brings back {{count, number}} documents, and deletes or overwrites nothing.",
		differences: {
			pages: "The pages differ: {{inBackup}} in the backup, {{onPhone}} here. Adding keeps both.",
			damage: "A page is damaged on this phone. Adding brings back the backup’s copy.",
			name: "Same pages, named “{{onPhone}}” on this phone",
			location: "Same pages, in {{onPhone}} on this phone",
			date: "Same pages, with another date on this phone",
		},
		add: "Add missing documents",
		choose: "Choose documents",
		replace: "Replace all data",
	},
	choose: {
		search: "Search this backup",
		noMatch: "No documents match.",
		add_zero: "Add documents",
		add_one: "Add {{count, number}} document",
		add_other: "Add {{count, number}} documents",
	},
	replace: {
		title: "Replace all data?",
		loses_zero:
			"The categories, folders, names and dates on this phone become those of the backup. No document is lost.",
		loses_one:
			"This deletes {{count, number}} document that the backup lacks, or holds with other pages. It can’t be undone.",
		loses_other:
			"This deletes {{count, number}} documents that the backup lacks, or holds with other pages. It can’t be undone.",
		keeps: "Your privacy code, settings and unsaved scans stay.",
		keepsWithoutCode:
			"Your settings and unsaved scans stay. A backup holds no privacy code, so set one in Settings if you want it.",
		backUpFirst: "Back up first",
		backedUp: "This phone is backed up in Drive, and that backup is kept until you delete it.",
		handedOver: "The backup file was handed over. Check that it was saved before you go on.",
	},
	gaps: {
		title: "This backup lacks pages",
		afterwardsTitle: "Restore complete, but the backup lacks pages",
		omissions_one: "{{count, number}} document is incomplete or missing.",
		omissions_other: "{{count, number}} documents are incomplete or missing.",
		earlierPoint: "One of its files is damaged. It holds your library as of {{time}}.",
		fullArchiveMissing:
			"It holds only changes. The full backup that they belong to is missing or damaged.",
		pickTogether: "Choose the docs-backup file and its docs-changes files together.",
		advice: "Another backup may still hold what is missing.",
		wholeDocument: "Whole document missing",
		pages_one: "{{count, number}} page missing",
		pages_other: "{{count, number}} pages missing",
	},
	encryption: {
		switch: "Encrypt backups",
		onDetail: "In Drive and in files, only your recovery key opens them",
		offDetail: "Without it, anyone who gets a backup can read it",
		key: "Recovery key",
		showKey: "Show recovery key",
		saveTitle: "Save your recovery key",
		warning:
			"A new phone needs this key to open your backups. If you lose it, nobody can recover it or them, not even Leafkeep.",
		copy: "Copy",
		copied: "Recovery key copied",
		saved: "I have saved this key away from this phone",
		turnOn: "Turn on",
		turnOffTitle: "Stop encrypting backups?",
		turnOffMessage:
			"Anyone who gets a new backup will be able to read it. Keep your recovery key: earlier backups still need it.",
		turnOff: "Turn off",
		promptTitle: "This backup is encrypted",
		promptMessage: "Enter the recovery key that you saved when you turned on encryption.",
		promptHint: "Capitals, spaces and dashes don’t matter.",
		promptAdopts: "This phone will then encrypt its own backups with the same key.",
		open: "Continue",
	},
	errors: {
		tooManyPages:
			"This library has too many pages for one backup, which holds about 500,000. No backup was made.",
		libraryChanged:
			"Your documents or the backup changed after the comparison, so nothing was replaced. Check it again.",
		keyRequired: "This backup is encrypted and needs its recovery key.",
		keyMistyped: "This recovery key is wrong or incomplete. Check each of its 32 characters.",
		keyWrong: "This is the wrong recovery key for this backup.",
		keyLost:
			"This phone no longer has your recovery key. Turn Encrypt backups off and on again to make a new one.",
		tooNew: "Update the app to restore this backup.",
		notABackup: "This file isn’t a Leafkeep backup.",
		damaged: "This backup is damaged or incomplete.",
		unsupported:
			"This zip has a password or a compression that Leafkeep can’t open. Unzip it on a computer, then zip it again with the standard settings.",
		notEnoughStorage:
			"Not enough storage. This needs {{required}} of free space. Free up {{missing}} and try again.",
		storageFailed: "A file couldn’t be read or written. Your documents are unchanged. Try again.",
		cancelled: "Cancelled.",
	},
};
