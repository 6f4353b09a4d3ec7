export { ExamScreen as default } from "@/components/exam/exam-screen";
