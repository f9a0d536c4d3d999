import { useEffect, useRef, useState } from "react";
import { AccessibilityInfo, ScrollView, StyleSheet, View } from "react-native";
import { colors, radii, spacing } from "@/theme";
import { Card } from "../Card";
import { Text } from "../Text";
import { StepPicture } from "./StepPicture";

/** The steps side by side. All are mounted, so each picture loads before a swipe reveals it. */
export function StepPager({ steps, stepIndex, onStepIndexChange }) {
  const scrollRef = useRef(null);
  const scrolledIndexRef = useRef(stepIndex);
  const isScrollingToStepRef = useRef(false);
  const contentWidthRef = useRef(0);
  const [pageWidth, setPageWidth] = useState(0);

  useEffect(() => {
    if (scrolledIndexRef.current === stepIndex && !isScrollingToStepRef.current) return;
    isScrollingToStepRef.current = true;
    AccessibilityInfo.isReduceMotionEnabled().then((isMotionReduced) =>
      scrollRef.current?.scrollTo({ x: stepIndex * pageWidth, animated: !isMotionReduced }),
    );
  }, [stepIndex, pageWidth]);

  function realignAfterResize(contentWidth) {
    if (contentWidth === contentWidthRef.current) return;
    contentWidthRef.current = contentWidth;
    scrollRef.current?.scrollTo({ x: stepIndex * pageWidth, animated: false });
  }

  function handleScroll({ nativeEvent: { contentOffset, layoutMeasurement } }) {
    // A screen that is covered by another may report a width of 0.
    if (layoutMeasurement.width === 0) return;
    const pageIndex = Math.round(contentOffset.x / layoutMeasurement.width);
    scrolledIndexRef.current = Math.max(0, Math.min(steps.length - 1, pageIndex));
    if (isScrollingToStepRef.current) isScrollingToStepRef.current = pageIndex !== stepIndex;
    else onStepIndexChange(scrolledIndexRef.current);
  }

  return (
    <Card style={styles.card}>
      <ScrollView
        ref={scrollRef}
        testID="step-pager"
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        style={styles.pager}
        onLayout={({ nativeEvent }) => setPageWidth(nativeEvent.layout.width || pageWidth)}
        onContentSizeChange={realignAfterResize}
        onScrollBeginDrag={() => (isScrollingToStepRef.current = false)}
        onScroll={handleScroll}
      >
        {pageWidth > 0 &&
          steps.map((step, index) => (
            <View key={index} aria-hidden={index !== stepIndex} style={{ width: pageWidth }}>
              <StepPicture step={step} />
              <StepText step={step} />
            </View>
          ))}
      </ScrollView>
    </Card>
  );
}

function StepText({ step }) {
  return (
    <View style={styles.text}>
      {step.isMistake && (
        <Text variant="captionBold" color={colors.danger.fill}>
          Common mistake
        </Text>
      )}
      <Text role="heading" variant="section">
        {step.title}
      </Text>
      <Text>{step.caption}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  pager: { minHeight: 300, borderRadius: radii.card - 2, overflow: "hidden" },
  text: { gap: 2, paddingHorizontal: 14, paddingVertical: spacing.md },
});
