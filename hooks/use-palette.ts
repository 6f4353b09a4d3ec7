import { createContext, useContext } from "react";
import { LIGHT } from "@/lib/palette";

export const PaletteContext = createContext(LIGHT);

export const usePalette = () => useContext(PaletteContext);
