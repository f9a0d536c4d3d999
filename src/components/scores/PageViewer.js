import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { fitContainer, Gallery } from "react-native-zoom-toolkit";
import { colors, spacing } from "@/theme";
import { useBottomInset } from "../navigation/useBottomInset";
import { formatPageLabel, PageBitmap, PageFailure } from "./PageImage";
import { PageStepper } from "./PageStepper";
import { usePageFailures } from "./usePageFailures";

// A double tap zooms straight to this scale.
const MAX_ZOOM = 3;
// Pages are decoded at full resolution, so only the current one and its neighbours are mounted.
const MOUNTED_PAGE_COUNT = 3;

/** Fills its parent with pages that can be swiped, pinched and double-tapped. */
export function PageViewer({ score, pageUris, initialIndex }) {
  const galleryRef = useRef(null);
  const [pageIndex, setPageIndex] = useState(initialIndex);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const { failedUris, addFailure, clearFailures } = usePageFailures();
  const bottomInset = useBottomInset();
  const pageCount = score.pages.length;

  function showPage(index) {
    setPageIndex(index);
    galleryRef.current.setIndex(index);
  }

  function renderPage(page, index) {
    const pageSize = fitContainer(page.width / page.height, size);
    if (failedUris.includes(pageUris[index])) return <View style={pageSize} />;
    return (
      <View aria-hidden={index !== pageIndex}>
        <PageBitmap
          uri={pageUris[index]}
          label={formatPageLabel(score, index)}
          onError={addFailure}
          style={pageSize}
        />
      </View>
    );
  }

  return (
    <View style={[styles.viewer, { paddingBottom: bottomInset }]}>
      <View style={styles.gallery} onLayout={(event) => setSize(event.nativeEvent.layout)}>
        <Gallery
          ref={galleryRef}
          data={score.pages}
          initialIndex={initialIndex}
          maxScale={MAX_ZOOM}
          windowSize={MOUNTED_PAGE_COUNT}
          tapOnEdgeToItem={false}
          onIndexChange={setPageIndex}
          renderItem={renderPage}
        />
        {failedUris.includes(pageUris[pageIndex]) && (
          <PageFailure onRetry={clearFailures} style={StyleSheet.absoluteFill} />
        )}
      </View>
      {pageCount > 1 && (
        <PageStepper
          pageIndex={pageIndex}
          pageCount={pageCount}
          onChange={showPage}
          style={styles.stepper}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: {
    flex: 1,
    backgroundColor: colors.surface,
    borderTopWidth: 2,
    borderTopColor: colors.border,
  },
  gallery: { flex: 1, overflow: "hidden" },
  stepper: { padding: spacing.sm },
});
