export { DialogueListScreen as default } from "@/components/listening/dialogue-list-screen";
