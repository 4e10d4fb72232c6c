import type { LucideIcon } from "lucide-react-native";
import BookOpen from "lucide-react-native/icons/book-open";
import Briefcase from "lucide-react-native/icons/briefcase";
import Car from "lucide-react-native/icons/car";
import GraduationCap from "lucide-react-native/icons/graduation-cap";
import HeartPulse from "lucide-react-native/icons/heart-pulse";
import House from "lucide-react-native/icons/house";
import IdCard from "lucide-react-native/icons/id-card";
import Landmark from "lucide-react-native/icons/landmark";
import Music from "lucide-react-native/icons/music";
import PawPrint from "lucide-react-native/icons/paw-print";
import Plane from "lucide-react-native/icons/plane";
import Receipt from "lucide-react-native/icons/receipt";
import Scale from "lucide-react-native/icons/scale";
import Shapes from "lucide-react-native/icons/shapes";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import ShoppingBag from "lucide-react-native/icons/shopping-bag";
import Star from "lucide-react-native/icons/star";
import Users from "lucide-react-native/icons/users";
import Utensils from "lucide-react-native/icons/utensils";
import Wrench from "lucide-react-native/icons/wrench";
import type { ColorName } from "@/theme/palettes";

export interface CategoryAppearance {
	Icon: LucideIcon;
	tint: ColorName;
}

const APPEARANCES = {
	house: { Icon: House, tint: "teal" },
	car: { Icon: Car, tint: "indigo" },
	users: { Icon: Users, tint: "pink" },
	"book-open": { Icon: BookOpen, tint: "lime" },
	"shield-check": { Icon: ShieldCheck, tint: "emerald" },
	scale: { Icon: Scale, tint: "amber" },
	"shopping-bag": { Icon: ShoppingBag, tint: "pink" },
	wrench: { Icon: Wrench, tint: "orange" },
	"paw-print": { Icon: PawPrint, tint: "lime" },
	utensils: { Icon: Utensils, tint: "rose" },
	music: { Icon: Music, tint: "violet" },
	star: { Icon: Star, tint: "cyan" },
	"graduation-cap": { Icon: GraduationCap, tint: "violet" },
	briefcase: { Icon: Briefcase, tint: "blue" },
	receipt: { Icon: Receipt, tint: "amber" },
	landmark: { Icon: Landmark, tint: "emerald" },
	"heart-pulse": { Icon: HeartPulse, tint: "rose" },
	plane: { Icon: Plane, tint: "cyan" },
	"id-card": { Icon: IdCard, tint: "orange" },
	shapes: { Icon: Shapes, tint: "slate" },
} satisfies Record<string, CategoryAppearance>;

type CategoryIconName = keyof typeof APPEARANCES;

export const CATEGORY_ICON_NAMES = Object.keys(APPEARANCES) as CategoryIconName[];

/** A restored library may name an icon that only a later release has. */
export function getCategoryAppearance(iconName: string): CategoryAppearance {
	return APPEARANCES[CATEGORY_ICON_NAMES.find((name) => name === iconName) ?? "shapes"];
}
