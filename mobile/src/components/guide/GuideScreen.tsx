import { useRef, useState, type ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useMeasuredSize } from "@/hooks/useMeasuredSize";
import { useTextScale } from "@/hooks/useTextScale";
import { GUIDE_STEPS, stepAtOffset, type GuideStep } from "@/lib/guide/steps";
import { goToBoard } from "@/services/navigation";
import { usePrefsStore } from "@/store/usePrefsStore";
import { color, corner, space } from "@/theme";
import { Button } from "../ui/Button";
import { Page } from "../ui/Page";
import { Status } from "../ui/Status";
import { Txt } from "../ui/Txt";
import { GuidePicture } from "./GuidePicture";
import { Swiper, type SwiperHandle } from "./Swiper";

/** The picture's share of the height between header and footer. Larger text leaves it less. */
const PICTURE_SHARE = 0.64;

function finishGuide(): void {
  usePrefsStore.setState({ guideSeen: true });
  goToBoard();
}

function StepWords({ step }: { step: GuideStep }): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.words}>
      <Txt kind="title" role="heading" aria-level={2} centred>
        {step.title}
      </Txt>
      <Txt tone={color.muted} centred>
        {step.text}
      </Txt>
    </ScrollView>
  );
}

export function GuideScreen(): ReactElement {
  const [current, setCurrent] = useState(0);
  const [view, onLayout] = useMeasuredSize();
  const swiper = useRef<SwiperHandle>(null);
  const pictureShare = PICTURE_SHARE / Math.max(1, useTextScale());
  const count = `Step ${current + 1} of ${GUIDE_STEPS.length}`;
  const isLast = current === GUIDE_STEPS.length - 1;

  function showNext(): void {
    setCurrent(current + 1);
    swiper.current?.scrollToIndex({ index: current + 1, animated: false });
  }

  return (
    <Page
      fixed
      title="Island Setup"
      overline={count}
      onBack={null}
      aside={<Button label="Skip" look="plain" compact onPress={finishGuide} />}
      footer={
        <>
          <Status says={`${count}. ${GUIDE_STEPS[current].title}`} style={styles.dots}>
            {GUIDE_STEPS.map(({ key }, index) => (
              <View key={key} style={[styles.dot, index === current && styles.currentDot]} />
            ))}
          </Status>
          <Button label={isLast ? "Go to the board" : "Next"} onPress={isLast ? finishGuide : showNext} />
        </>
      }
    >
      <View onLayout={onLayout} style={styles.pager}>
        {view && (
          <>
            <GuidePicture step={GUIDE_STEPS[current]} height={view.height * pictureShare} />
            <Swiper
              // A new width would leave it between two steps.
              key={view.width}
              ref={swiper}
              tabIndex={0}
              index={current}
              renderAll
              data={GUIDE_STEPS}
              getItemLayout={(_, index) => ({ index, length: view.width, offset: view.width * index })}
              // The swiper's own `onChangeIndex` misses swipes on the web.
              onScroll={({ nativeEvent }) =>
                setCurrent(stepAtOffset(nativeEvent.contentOffset.x, view.width))
              }
              scrollEventThrottle={16}
              renderItem={({ item, index }) => (
                <View
                  aria-hidden={index !== current}
                  style={[view, { paddingTop: view.height * pictureShare }]}
                >
                  <StepWords step={item} />
                </View>
              )}
            />
          </>
        )}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1, marginTop: space.sm },
  words: {
    gap: space.sm,
    maxWidth: 480,
    alignSelf: "center",
    paddingHorizontal: space.xl,
    paddingTop: space.xl,
  },
  dots: { flexDirection: "row", justifyContent: "center", gap: space.sm, paddingBottom: space.sm },
  dot: { width: 8, height: 8, borderRadius: corner.round, backgroundColor: color.line },
  currentDot: { width: 24, backgroundColor: color.accent },
});
