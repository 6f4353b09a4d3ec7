import { join } from "node:path";
import { STATIONS } from "@/schema/constants";
import type { StationOutline } from "@/schema/course";
import { readJson } from "./files";
import { SHARDS } from "./paths";

export const readShard = <T>(name: string) => readJson<T>(join(SHARDS, `${name}.json`));

export const readOutlines = () => STATIONS.map((id) => readShard<StationOutline>(`outline-${id.toLowerCase()}`));
