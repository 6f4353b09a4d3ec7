import { unique } from "../collections";

/** JMdict's descriptions of word classes, shortened to its own codes. The first match wins. */
const CLASS_CODES: [RegExp, string][] = [
  [/archaic|precursor|irregular (ru|nu) verb/, "old"],
  [/aux\. verb suru/, "vs"],
  [/^suru verb - special/, "vs-s"],
  [/^suru verb/, "vs-i"],
  [/^Kuru/, "vk"],
  [/zuru verb/, "vz"],
  [/^Ichidan/, "v1"],
  [/^Godan/, "v5"],
  [/^adjective \(keiyoushi/, "adj-i"],
  [/keiyodoshi/, "adj-na"],
  [/genitive/, "adj-no"],
  [/rentaishi|prenominally|taru/, "adj-pn"],
  [/^adverbial noun/, "n-adv"],
  [/^adverb/, "adv"],
  [/^transitive/, "vt"],
  [/^intransitive/, "vi"],
  [/^noun, used as a suffix/, "n-suf"],
  [/^noun, used as a prefix/, "n-pref"],
  [/^suffix/, "suf"],
  [/^prefix/, "pref"],
  [/^counter/, "ctr"],
  [/^pronoun/, "pn"],
  [/^numeric/, "num"],
  [/^expressions/, "exp"],
  [/^interjection/, "int"],
  [/^conjunction/, "conj"],
  [/^particle/, "prt"],
  [/^auxiliary|^copula/, "aux"],
  [/noun/, "n"],
];
const COMMON = /^(news1|ichi1|spec1|spec2|gai1)$/;
const SENSES_KEPT = 5;
const GLOSSES_KEPT = 3;

const ENTITIES: Record<string, string> = { amp: "&", lt: "<", gt: ">", quot: '"', apos: "'" };
const all = (xml: string, pattern: RegExp) => [...xml.matchAll(pattern)].map((match) => match[1] ?? "");
const priorities = (xml: string) => all(xml, /<usg type="(?:re_)?pri">(\w+)/g);

function form(xml: string): string {
  const [text] = all(xml, /<orth>([^<]*)/g);
  const only = all(xml, /<lbl type="re_restr">([^<]*)/g);
  const restriction = only.length > 0 || xml.includes("re_nokanji") ? `(${only.join(",")})` : "";
  const common = priorities(xml).some((code) => COMMON.test(code));
  return `${text}${restriction}${common ? "*" : /_inf">[^<]*(irregular|out-dated)/.test(xml) ? "!" : ""}`;
}

/** The word's band of 500 in newspaper frequency; other common words count as 30, and the rest as 99. */
function priority(xml: string): number {
  const codes = priorities(xml);
  const bands = codes.filter((code) => code.startsWith("nf")).map((code) => Number(code.slice(2)));
  return Math.min(...bands, codes.some((code) => COMMON.test(code)) ? 30 : 99);
}

const classes = (sense: string) =>
  unique(all(sense, /<note type="pos">([^<]*)/g).flatMap((pos) => CLASS_CODES.find(([is]) => is.test(pos))?.[1] ?? []));

const glosses = (sense: string) =>
  all(sense, /<quote>([^<]*)/g)
    .slice(0, GLOSSES_KEPT)
    .join("; ")
    .replace(/&(\w+);/g, (entity, name) => ENTITIES[name] ?? entity)
    .replace(/[\s|]+/g, " ");

/** Turns FreeDict's TEI edition into the table that data/README.md describes. */
export function jmdictTable(tei: string): string {
  const rows = tei
    .split('<entry xml:id="a')
    .slice(1)
    .map((entry) => {
      const senses = all(entry, /<sense[^>]*>(.*?)<\/sense>/gs);
      return [
        Number.parseInt(entry, 10),
        all(entry, /<form type="k_ele">(.*?)<\/form>/gs)
          .map(form)
          .join(";"),
        all(entry, /<form type="r_ele">(.*?)<\/form>/gs)
          .map(form)
          .join(";"),
        unique(senses.map((sense) => classes(sense).join(",")).filter(Boolean)).join(";"),
        priority(entry),
        senses[0]?.includes("using kana alone") ? "uk" : "",
        senses.map(glosses).filter(Boolean).slice(0, SENSES_KEPT).join("|"),
      ].join("\t");
    });
  return `${rows.join("\n")}\n`;
}
