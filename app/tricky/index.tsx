export { TrickyScreen as default } from "@/components/review/tricky-screen";
