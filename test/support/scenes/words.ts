import type { Random } from "./random";

function listCharacters(firstCodePoint: number, count: number): string {
	return String.fromCodePoint(
		...Array.from({ length: count }, (_, index) => firstCodePoint + 7 * index),
	);
}

/** Letters, repeated roughly by their frequency. */
const ALPHABETS = {
	latin:
		"eeeeeeeeeeeettttttttaaaaaaaaoooooooiiiiiiinnnnnnnsssssssrrrrrrhhhlllllddddccccuuuummmffpppggwyybbvkqxjzééèàü",
	cyrillic: "ооооооееееееаааааиииинннннттттсссрррвввлллккммддппуяыьгзбчйхжшю",
	greek: "αααααοοοοιιιεεετττσσννηηυρρππκκμλωδγχθφςάέήίό",
	arabic: "ااااااللللللييييممممووونننرررتتتببعددةةهفقكسحجشصطخ",
	hebrew: "ייייייוווווההההללללאאאררררתתתבבבממממששנעדםחכקפןס",
	chinese: `${"的一是不了人我在有他这中大来上国个到说们为子和你地出道也时年のにはをたがでてとしれさ".repeat(30)}${listCharacters(0x4e00, 2000)}`,
};

export type Script = keyof typeof ALPHABETS;

function pickNumber(random: Random): string {
	const pattern = random.pickItem([
		"#.##",
		"##.00",
		"##/##/20##",
		"#",
		"#####",
		"##:##",
		"(##%)",
		"$#,##0",
	]);
	return pattern.replace(/#/g, () => String(random.getInteger(0, 9)));
}

/** Returns meaningless text of at least `length` characters that looks like prose in `script`. */
export function pickWords(
	random: Random,
	script: Script,
	length: number,
	numberFraction = 0.05,
): string {
	const letters = [...ALPHABETS[script]];
	let text = "";
	while (text.length < length) {
		const word = Array.from({ length: random.getInteger(2, 9) }, () => random.pickItem(letters));
		if (random.getBoolean(0.2)) word[0] = word[0].toUpperCase();
		text += random.getBoolean(numberFraction) ? pickNumber(random) : word.join("");
		text += random.getBoolean(0.12) ? random.pickItem([". ", ", ", ": "]) : " ";
	}
	return text.trim();
}
