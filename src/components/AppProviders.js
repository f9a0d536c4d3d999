import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { Provider } from "react-redux";
import { ServicesContext } from "@/hooks/useServices";

export function AppProviders({ services, store, children }) {
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <GestureHandlerRootView style={styles.root}>{children}</GestureHandlerRootView>
      </Provider>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
