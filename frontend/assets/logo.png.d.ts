import type { ImageSourcePropType } from 'react-native';

declare const source: ImageSourcePropType;
export default source;
