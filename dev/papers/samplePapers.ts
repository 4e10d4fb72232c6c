// The organisations, addresses and figures on these papers are fictional.
import {
	LEFT_MARGIN,
	PAPER_WIDTH_MM,
	type PaperCanvas,
	PEN_COLOR,
	RIGHT_MARGIN,
} from "./PaperCanvas";

const SERIF = { family: "Georgia, 'Times New Roman', serif", size: 4.2 };

const LEASE_CLAUSES = {
	Premises:
		"The Landlord lets to the Tenant the unfurnished flat at 14 Alder Row, comprising two rooms, a kitchen and a bathroom, for use as a private residence only.",
	Term: "The tenancy begins on 1 September and runs for twelve months. It then continues from month to month until either party gives two months’ notice in writing.",
	Rent: "The rent is 940.00 per month, payable in advance by bank transfer on the first day of each month. Water and refuse collection are included; electricity is not.",
	Deposit:
		"A deposit of 1,410.00 is held for the duration of the tenancy and returned within fourteen days of its end, less the cost of any damage beyond fair wear and tear.",
	Repairs:
		"The Landlord maintains the structure, the heating and the plumbing. The Tenant reports any defect without delay and allows access on 24 hours’ notice.",
	Subletting:
		"The Tenant shall not assign or sublet any part of the premises without the Landlord’s written consent, which shall not be unreasonably withheld.",
};

const LECTURE_NOTES = [
	"Demand falls as the price rises, other things being equal.",
	"Supply rises with the price: more firms cover their costs.",
	"Equilibrium is where the two curves cross (P*, Q*).",
	"",
	"Elasticity = % change in Q ÷ % change in P",
	"   – above 1: elastic (holidays, restaurant meals)",
	"   – below 1: inelastic (bread, fuel, medicine)",
	"",
	"A price ceiling below P* causes a shortage.",
	"For Thursday: read chapter 5, exercises 3 to 8.",
];

function drawLetterhead(paper: PaperCanvas, name: string, title: string, color: string): void {
	paper.drawText(name, LEFT_MARGIN, { size: 7.5, variant: "bold", color });
	paper.drawText(title, RIGHT_MARGIN, { size: 5.5, align: "right" });
	paper.fillRectangle(LEFT_MARGIN, paper.y + 5, RIGHT_MARGIN - LEFT_MARGIN, 0.8, color);
	paper.y += 20;
}

function drawLease(paper: PaperCanvas): void {
	paper.drawParagraph("Residential Lease Agreement", { ...SERIF, size: 9, variant: "bold" }, 16);
	for (const [index, [title, text]] of Object.entries(LEASE_CLAUSES).entries()) {
		paper.drawParagraph(`${index + 1}. ${title}`, { ...SERIF, size: 4.8, variant: "bold" }, 7);
		paper.drawParagraph(text, SERIF, 6);
		paper.y += 8;
	}
	paper.y = 268;
	paper.drawSignature("Landlord", LEFT_MARGIN);
	paper.drawSignature("Tenant", 126);
}

function drawInvoice(paper: PaperCanvas): void {
	const color = "#1d4ed8";
	drawLetterhead(paper, "Harbour Cycle Works", "Invoice 2041", color);
	paper.drawParagraph("Billed to", { variant: "bold" });
	paper.drawParagraph("Customer 5518, 14 Alder Row");
	paper.drawParagraph("Issued on 12 March, due within 30 days", {}, 20);
	const rows = [
		["Description", "Quantity", "Price", "Amount"],
		["Annual service", "1", "65.00", "65.00"],
		["Brake pads, pair", "2", "12.50", "25.00"],
		["Chain, 9-speed", "1", "24.00", "24.00"],
		["Tyre, 700 × 32", "2", "28.00", "56.00"],
		["Tax at 20%", "34.00"],
	];
	paper.drawTable(rows, color);
	paper.y += 6;
	paper.drawText("Total  204.00", RIGHT_MARGIN - 3, { size: 6, variant: "bold", align: "right" });
	paper.y += 36;
	paper.drawStamp("PAID", 150, "#c81e1e");
	paper.y = 270;
	paper.drawParagraph("Parts and labour are guaranteed for twelve months. Keep this invoice.", {
		size: 2.8,
	});
}

function drawLectureNotes(paper: PaperCanvas): void {
	const handwriting = { ...SERIF, size: 5.6, variant: "italic", color: PEN_COLOR } as const;
	for (let y = 31; y < 285; y += 9) paper.fillRectangle(0, y, PAPER_WIDTH_MM, 0.2, "#a8c4e0");
	paper.fillRectangle(18, 0, 0.3, 300, "#e8a0a0");
	paper.fillRectangle(LEFT_MARGIN - 1, 78.5, 28, 7, "#fdf08a");
	paper.drawParagraph("Economics, week 4: supply and demand", { ...handwriting, size: 8 }, 18);
	for (const line of LECTURE_NOTES) paper.drawParagraph(line, handwriting, 9);
	paper.y += 14;
	paper.strokePath("M0 0l1 90 112 1M10 8q25 55 90 72", 45, PEN_COLOR);
	paper.strokePath("M10 80q60-20 88-70", 45, "#c81e1e");
	paper.drawText("Price", 28, handwriting);
	paper.y += 99;
	paper.drawText("Quantity", 140, handwriting);
}

function drawReferral(paper: PaperCanvas): void {
	const color = "#0f766e";
	drawLetterhead(paper, "Millbrook Health Centre", "Referral", color);
	paper.drawParagraph("To the physiotherapy department", { variant: "bold" });
	paper.drawParagraph("Patient number 30-7742, routine priority", {}, 18);
	const paragraphs = [
		"Dear colleague,",
		"Please see this patient, who has had pain in the right knee for six weeks after a fall while running. The swelling has settled, but stairs remain difficult.",
		"The joint is stable and has its full range of movement. An X-ray taken on 3 May showed no fracture. The patient takes no regular medication and has no known allergies.",
		"I would be grateful for your assessment and for a programme of exercises.",
		"Yours faithfully,",
	];
	for (const text of paragraphs) {
		paper.drawParagraph(text, { size: 4.2 }, 6.5);
		paper.y += 6;
	}
	paper.y += 22;
	paper.drawSignature("General practitioner", LEFT_MARGIN);
	paper.drawStamp("RECEIVED", 150, "#5b21b6");
}

function drawStatement(paper: PaperCanvas): void {
	const color = "#b45309";
	const payments = { Rent: 940, Groceries: 62.18, Electricity: 48.9, Pharmacy: 11.35, Train: 27.6 };
	drawLetterhead(paper, "Fernhill Savings", "Quarterly statement", color);
	paper.drawParagraph("Current account ending in 4471", { variant: "bold" });
	paper.drawParagraph("Opening balance 4200.00", {}, 18);
	let balance = 4200;
	const rows = ["April", "May", "June"].flatMap((month) =>
		Object.entries(payments).map(([payee, amount], index) => {
			balance -= amount;
			return [`${1 + index * 6} ${month}, ${payee}`, amount.toFixed(2), balance.toFixed(2)];
		}),
	);
	paper.drawTable([["Payment", "Amount", "Balance"], ...rows], color);
}

export const SAMPLE_PAPERS = [
	drawLease,
	drawInvoice,
	drawLectureNotes,
	drawReferral,
	drawStatement,
];
