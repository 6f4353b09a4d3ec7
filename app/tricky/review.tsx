import { ReviewScreen } from "@/components/review/review-screen";

export default function TrickyReviewRoute() {
  return <ReviewScreen kind="tricky" />;
}
