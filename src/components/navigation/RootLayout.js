import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import { Stack } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import { useDispatch } from "react-redux";
import { loadStoredState, startBackgroundTasks } from "@/store/startup";
import { colors, fonts } from "@/theme";
import { ToastHost } from "../ToastHost";

const FONT_FILES = {
  ...Ionicons.font,
  [fonts.regular]: require("@assets/fonts/Nunito-SemiBold.ttf"),
  [fonts.bold]: require("@assets/fonts/Nunito-ExtraBold.ttf"),
  [fonts.black]: require("@assets/fonts/Nunito-Black.ttf"),
};
const SCREEN_OPTIONS = { headerShown: false, contentStyle: { backgroundColor: colors.background } };

/** Holds the splash screen until the fonts and the stored state are loaded. Neither needs the network. */
export function RootLayout() {
  const dispatch = useDispatch();
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const [storage, setStorage] = useState({ isLoaded: false, error: null });
  const isReady = storage.isLoaded && (areFontsLoaded || Boolean(fontError));

  useEffect(() => {
    dispatch(loadStoredState()).then(
      () => setStorage({ isLoaded: true, error: null }),
      (error) => setStorage({ isLoaded: false, error }),
    );
  }, [dispatch]);

  useEffect(() => {
    if (!isReady) return undefined;
    SplashScreen.hide();
    return dispatch(startBackgroundTasks());
  }, [dispatch, isReady]);

  if (storage.error) throw storage.error;
  if (!isReady) return null;
  return (
    <>
      <StatusBar style="dark" />
      <Stack screenOptions={SCREEN_OPTIONS} />
      <ToastHost />
    </>
  );
}
