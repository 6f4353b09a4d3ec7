import { createContext, type ReactNode, useContext, useMemo } from "react";
import type { Knows } from "@/engine/stations";
import type { Glossary } from "@/schema/course";

type ReadingAids = {
  knows: Knows;
  glossary: Glossary;
  /** Shows a word's gloss. Missing where words cannot be tapped, as in a test. */
  lookUp?(ref: string): void;
};

const Context = createContext<ReadingAids>({ knows: (id) => id.startsWith("kana:"), glossary: {} });

export const useReadingAids = () => useContext(Context);

export function ReadingAidsProvider({ knows, glossary, lookUp, children }: ReadingAids & { children: ReactNode }) {
  const aids = useMemo(() => ({ knows, glossary, lookUp }), [knows, glossary, lookUp]);
  return <Context value={aids}>{children}</Context>;
}
