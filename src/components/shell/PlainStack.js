import { Stack } from "expo-router";

// No slide: it costs a cheap phone time at every door, and would show a screen as the app locks.
export const SCREEN_OPTIONS = { headerShown: false, animation: "none" };

export const PlainStack = () => <Stack screenOptions={SCREEN_OPTIONS} />;
