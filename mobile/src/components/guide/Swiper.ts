import type { ReactElement, Ref } from "react";
import type { FlatListProps } from "react-native";

export interface SwiperHandle {
  scrollToIndex(target: { index: number; animated: boolean }): void;
}

type SwiperComponent = <Item>(
  props: FlatListProps<Item> & { ref: Ref<SwiperHandle>; index: number; renderAll: boolean },
) => ReactElement;

// The package ships TypeScript source that fails strict checks, and an import would have tsc check it.
// eslint-disable-next-line @typescript-eslint/no-require-imports
export const Swiper: SwiperComponent = require("react-native-swiper-flatlist").SwiperFlatList;
