import { View } from "react-native";
import { Surface } from "@/components/ui/surface";
import { unknownWords } from "@/engine/lesson/context";
import type { Sentence, Token } from "@/schema/course";
import { AudioButton } from "./audio-buttons";
import { Japanese } from "./japanese";
import { Prose } from "./prose";
import { useReadingAids } from "./reading-aids";

/** Glosses the words that have not been taught, so that nothing depends on them. */
export function NewWords({ tokens }: { tokens: Token[] }) {
  const { glossary, knows } = useReadingAids();
  const words = unknownWords(tokens, glossary, knows);
  if (words.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-1.5" testID="new-words">
      {words.map(({ id, text, meaning }) => (
        <Surface key={id} fill="soft" className="max-w-full flex-row flex-wrap items-end gap-x-2 px-2 py-0.5">
          <Japanese text={text} size={15} inert />
          <Prose text={meaning} size={13} tone="faint" className="shrink" untagged />
        </Surface>
      ))}
    </View>
  );
}

type Props = { sentence: Sentence; pack?: string; autoplay?: boolean; size?: number };

export function Example({ sentence, pack, autoplay, size }: Props) {
  const { tokens, translation, audio } = sentence;
  return (
    <View className="gap-1">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Japanese text={tokens} size={size} />
          {translation && <Prose text={translation} size={14} tone="faint" />}
        </View>
        {pack && audio && <AudioButton clip={{ pack, id: audio }} autoplay={autoplay} />}
      </View>
      <NewWords tokens={tokens.filter((token) => !token.focus)} />
    </View>
  );
}
