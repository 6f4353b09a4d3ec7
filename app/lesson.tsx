export { LessonScreen as default } from "@/components/lesson/lesson-screen";
