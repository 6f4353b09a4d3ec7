// Every screen but the first ones, as one chunk. Metro moves code that two chunks share into the first load,
// so a chunk for each route would put lists, audio and the lesson composer before the Mountain.
export { OnboardingScreen } from "./account/onboarding-screen";
export { ExamScreen } from "./exam/exam-screen";
export { KanjiBrowserScreen } from "./kanji/browser-screen";
export { KanjiDetailScreen } from "./kanji/detail-screen";
export { HandwritingScreen } from "./kanji/handwriting-screen";
export { LessonScreen } from "./lesson/lesson-screen";
export { DialogueListScreen } from "./listening/dialogue-list-screen";
export { PlayerScreen } from "./listening/player-screen";
export { PlacementScreen } from "./placement/placement-screen";
export { ReviewScreen, TrickyReviewScreen } from "./review/review-screen";
export { TrickyScreen } from "./review/tricky-screen";
export { ItemScreen } from "./saved/item-screen";
export { SavedScreen } from "./saved/saved-screen";
export { CreditsScreen } from "./settings/credits-screen";
export { DeleteAccountScreen } from "./settings/delete-account-screen";
export { SettingsScreen } from "./settings/settings-screen";
