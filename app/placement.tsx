import { later } from "@/components/later";

export default later("PlacementScreen");
