// Whether the device has a network.
import NetInfo from '@react-native-community/netinfo';

export const network = {
  watchConnection(onChange) {
    // NetInfo's reachability probe calls a third party. Firestore's connection tells us the same.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
  },
};
