export { PlacementScreen as default } from "@/components/placement/placement-screen";
