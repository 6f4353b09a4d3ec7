export { KanjiBrowserScreen as default } from "@/components/kanji/browser-screen";
