import Check from "lucide-react-native/icons/check";
import Lock from "lucide-react-native/icons/lock";
import { View } from "react-native";
import { Circle, G, Path, Polyline, Rect } from "react-native-svg";
import { Fuji, SCENE } from "@/components/item/fuji";
import { Icon } from "@/components/ui/icon";
import { Surface, Touchable } from "@/components/ui/surface";
import { Caption, Text } from "@/components/ui/text";
import { heightOf, type Standing, type StationStatus, statusOf } from "@/engine/stations";
import { useTranslate } from "@/hooks/use-translate";
import { STATIONS, type StationId } from "@/schema/constants";
import { climbTo, STOPS, WHOLE_TRAIL } from "./trail";

const TRAIL = { fill: "none", strokeLinecap: "round", strokeLinejoin: "round" } as const;

function Climber({ x, y, facesLeft }: { x: number; y: number; facesLeft: boolean }) {
  return (
    <G transform={`translate(${x} ${y}) scale(${facesLeft ? -1.15 : 1.15} 1.15)`}>
      <Path d="M-1-8-4 0M1-8 4-4 4 0" stroke="#1f2440" strokeWidth={2.6} {...TRAIL} />
      <Rect x={-8} y={-18} width={6} height={9} rx={2} fill="#f59e0b" />
      <Rect x={-3.5} y={-18} width={7} height={11.5} rx={3} fill="#e8483f" />
      <Path d="M1-14 8-12" stroke="#e8483f" strokeWidth={2.4} {...TRAIL} />
      <Path d="M8-19 9 0" stroke="#f3d9a4" strokeWidth={1.3} {...TRAIL} />
      <Circle cx={0.5} cy={-21} r={3.3} fill="#f2c29b" />
      <Path d="M-7-22 .5-28 8-22Z" fill="#f3d9a4" stroke="#8a6a2f" strokeWidth={0.6} />
    </G>
  );
}

type MarkerProps = { station: StationId; status: StationStatus; onPress(): void };

function Marker({ station, status, onPress }: MarkerProps) {
  const t = useTranslate();
  const [x = 0, y = 0] = STOPS[heightOf(station)] ?? [];
  const name = t(`station.${station}`);
  const tone = status === "locked" ? "faint" : "white";
  return (
    <View
      className="absolute -ml-12 -mt-6 h-12 w-24 items-center justify-center"
      pointerEvents="box-none"
      style={{ left: `${(x / SCENE.width) * 100}%`, top: `${(y / SCENE.height) * 100}%` }}
    >
      <Touchable
        fill="none"
        aria-label={`${name}, ${t(`status.${status}`)}`}
        className="items-center justify-center"
        onPress={onPress}
      >
        <Surface
          fill={status === "locked" ? "card" : status === "open" ? "kanji" : "pass"}
          className="flex-row items-center gap-0.5 rounded-full px-2"
        >
          {status !== "open" && <Icon shape={status === "locked" ? Lock : Check} size={11} tone={tone} />}
          <Text size={12} bold tone={tone} maxFontSizeMultiplier={1.2} numberOfLines={1}>
            {name}
          </Text>
        </Surface>
      </Touchable>
    </View>
  );
}

type Props = {
  standing: Standing;
  percent: number /** Of the station's lessons. */;
  share: number;
  onStation(station: StationId): void;
};

export function Climb({ standing, percent, share, onStation }: Props) {
  const t = useTranslate();
  const { at, walked, facesLeft } = climbTo(heightOf(standing.current) + Number(standing.summit), share);
  const drawing = (
    <>
      <Polyline points={WHOLE_TRAIL} stroke="#1f2a55" strokeWidth={4} opacity={0.25} {...TRAIL} />
      <Polyline points={WHOLE_TRAIL} stroke="#ffffff" strokeWidth={2} strokeDasharray="1 6" {...TRAIL} />
      <Polyline points={walked} stroke="#fbbf24" strokeWidth={3.5} {...TRAIL} />
      <Path d="M183 48V28" stroke="#8a6a2f" strokeWidth={1.4} {...TRAIL} />
      <Path d="M183 28 197 33 183 38Z" fill="#e8483f" />
      <Climber x={at[0]} y={at[1]} facesLeft={facesLeft} />
    </>
  );
  return (
    <Fuji drawing={drawing}>
      <View className="absolute left-3 top-2 w-[34%]" accessible>
        <Text size={24} bold maxFontSizeMultiplier={1.2}>{`${percent}%`}</Text>
        <Caption size={12} tone="ink" maxFontSizeMultiplier={1.2}>
          {t("mountain.unitsDone")}
        </Caption>
      </View>
      {STATIONS.map((station) => (
        <Marker
          key={station}
          station={station}
          status={statusOf(station, standing)}
          onPress={() => onStation(station)}
        />
      ))}
    </Fuji>
  );
}
