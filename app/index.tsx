import { Redirect } from "expo-router";
import { MountainScreen } from "@/components/mountain/mountain-screen";
import { useSettings } from "@/stores/settings";

export default function MountainRoute() {
  const isOnboarded = useSettings((state) => state.profile !== undefined);
  return isOnboarded ? <MountainScreen /> : <Redirect href="/onboarding" />;
}
