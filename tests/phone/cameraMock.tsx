import { View } from 'react-native';

export const CameraView = (props) => <View testID="camera" {...props} />;

export const useCameraPermissions = () => [{ granted: true }];
