import { Easing } from 'react-native';

export const EASE_OUT_QUINT = Easing.bezier(0.22, 1, 0.36, 1);
export const EASE_IN_OUT_CUBIC = Easing.inOut(Easing.cubic);
