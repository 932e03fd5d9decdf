import { registerRootComponent } from 'expo';
import { useFonts } from 'expo-font';
import type { ComponentType, ReactElement } from 'react';
import { Platform } from 'react-native';

import manropeBold from '../assets/fonts/Manrope-Bold.ttf';
import manropeMedium from '../assets/fonts/Manrope-Medium.ttf';
import manropeSemiBold from '../assets/fonts/Manrope-SemiBold.ttf';
import { FONT_FAMILIES } from '../src/theme/tokens';

/** A release embeds these files at build time. */
const FONTS = {
  [FONT_FAMILIES.medium]: manropeMedium,
  [FONT_FAMILIES.semiBold]: manropeSemiBold,
  [FONT_FAMILIES.bold]: manropeBold,
};

// Each runtime evaluates only the modules that it supports.
const RuntimeRoot: ComponentType =
  Platform.OS === 'web'
    ? require('./browser/BrowserRoot').BrowserRoot
    : require('./phone/PhoneRoot').PhoneRoot;

function DevRoot(): ReactElement | null {
  const [areFontsLoaded] = useFonts(FONTS);
  return areFontsLoaded ? <RuntimeRoot /> : null;
}

registerRootComponent(DevRoot);
