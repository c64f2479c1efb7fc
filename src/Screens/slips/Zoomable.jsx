import { StyleSheet, View } from "react-native";
import {
    GestureDetector,
    GestureHandlerRootView,
    usePanGesture,
    usePinchGesture,
    useSimultaneousGestures,
    useTapGesture,
} from "react-native-gesture-handler";
import Animated, {
    clamp,
    useAnimatedStyle,
    useSharedValue,
    withTiming,
} from "react-native-reanimated";

const MOST_ZOOM = 6;
const DOUBLE_TAP_ZOOM = 2.5;

// The picture's edge never comes inside the frame's.
const keptInFrame = ({ scale, x, y }, frame) => {
    "worklet";
    const slackX = (frame.width * (scale - 1)) / 2;
    const slackY = (frame.height * (scale - 1)) / 2;
    return {
        scale,
        x: clamp(x, -slackX, slackX),
        y: clamp(y, -slackY, slackY),
    };
};

// The point under the fingers stays under them.
const zoomedAt = (view, frame, wanted, pointX, pointY) => {
    "worklet";
    const scale = clamp(wanted, 1, MOST_ZOOM);
    const growth = scale / view.scale;
    const fromCentreX = pointX - frame.width / 2;
    const fromCentreY = pointY - frame.height / 2;
    const x = fromCentreX - (fromCentreX - view.x) * growth;
    const y = fromCentreY - (fromCentreY - view.y) * growth;
    return keptInFrame({ scale, x, y }, frame);
};

/** Lets its content be pinched, panned and double-tapped. */
const Zoomable = ({ children }) => {
    const frame = useSharedValue({ width: 0, height: 0 });
    const view = useSharedValue({ scale: 1, x: 0, y: 0 });

    const pinch = usePinchGesture({
        onUpdate: ({ scaleChange, focalX, focalY }) => {
            "worklet";
            view.set(
                zoomedAt(
                    view.get(),
                    frame.get(),
                    view.get().scale * scaleChange,
                    focalX,
                    focalY,
                ),
            );
        },
    });
    const pan = usePanGesture({
        averageTouches: true,
        onUpdate: ({ changeX, changeY }) => {
            "worklet";
            const { scale, x, y } = view.get();
            view.set(
                keptInFrame(
                    { scale, x: x + changeX, y: y + changeY },
                    frame.get(),
                ),
            );
        },
    });
    const doubleTap = useTapGesture({
        numberOfTaps: 2,
        maxDistance: 40,
        onActivate: ({ x, y }) => {
            "worklet";
            const wanted = view.get().scale > 1 ? 1 : DOUBLE_TAP_ZOOM;
            view.set(
                withTiming(zoomedAt(view.get(), frame.get(), wanted, x, y)),
            );
        },
    });
    const gestures = useSimultaneousGestures(pinch, pan, doubleTap);

    const placement = useAnimatedStyle(() => {
        const { scale, x, y } = view.get();
        return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
    });
    const measure = ({ nativeEvent: { layout } }) =>
        frame.set({ width: layout.width, height: layout.height });

    return (
        <GestureHandlerRootView>
            <GestureDetector gesture={gestures}>
                <View
                    collapsable={false}
                    style={styles.fill}
                    onLayout={measure}
                >
                    <Animated.View style={[styles.fill, placement]}>
                        {children}
                    </Animated.View>
                </View>
            </GestureDetector>
        </GestureHandlerRootView>
    );
};

const styles = StyleSheet.create({ fill: { flex: 1, overflow: "hidden" } });

export default Zoomable;
