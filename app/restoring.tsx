export { RestoringScreen as default } from "@/components/account/restoring-screen";
