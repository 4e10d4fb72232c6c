import type { TestAccount } from "./testAccounts";

/** The form posts to the page's own URL, which holds the authorization request. */
export function renderConsentPage(accounts: TestAccount[]): string {
	const accountInputs = accounts.map(({ sub, email }, index) => {
		const checked = index === 0 ? "checked" : "";
		return `<label><input type="radio" name="sub" value="${sub}" ${checked}>${email}</label>`;
	});
	return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>Sign in with a test account</title>
<style>
	body { max-width: 420px; margin: 0 auto; padding: 24px; font: 16px/1.5 system-ui, sans-serif; }
	h1 { font-size: 24px; line-height: 1.2; }
	fieldset { margin: 0 0 8px; border: 1px solid #747775; border-radius: 12px; }
	label { display: flex; align-items: center; gap: 12px; min-height: 48px; }
	input { flex: none; width: 20px; height: 20px; accent-color: #0b57d0; }
	footer { display: flex; flex-direction: row-reverse; gap: 12px; margin-top: 16px; }
	button { flex: 1; height: 48px; border: 1px solid #0b57d0; border-radius: 24px; font: inherit; }
	button[value="allow"] { color: white; background: #0b57d0; }
	button[value="cancel"] { color: #0b57d0; background: white; }
</style>
<main>
	<h1>Leafkeep wants access to your Drive</h1>
	<p>This is a local stand-in for Google. Nothing leaves this computer.</p>
	<form method="post">
		<fieldset><legend>Test account</legend>${accountInputs.join("")}</fieldset>
		<label><input type="checkbox" name="drive" checked>Use the Drive files that this app creates</label>
		<footer>
			<button name="decision" value="allow">Allow</button>
			<button name="decision" value="cancel">Cancel</button>
		</footer>
	</form>
</main>
</html>`;
}
