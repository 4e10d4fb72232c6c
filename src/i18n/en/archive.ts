export const archive = {
	errors: {
		tooNew: "Update the app to restore this backup.",
		notABackup: "This file isn’t a Leafkeep backup. Nothing on this phone was changed.",
		damaged: "This backup is damaged or incomplete. Nothing on this phone was changed.",
		unsupported:
			"This zip has a password or a compression that Leafkeep can’t open. Unzip it on a computer, then zip it again with the standard settings.",
		notEnoughStorage:
			"Not enough storage. This needs {{required}} of free space. Free up {{missing}} and try again.",
		storageFailed: "A file couldn’t be read or written. Your documents are unchanged. Try again.",
		cancelled: "Cancelled.",
	},
};
