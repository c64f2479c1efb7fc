export const STACK_OPTIONS = {
    headerShown: false,
    // On iOS 26 a swipe anywhere would go back, even one that pans a slip.
    fullScreenGestureEnabled: false,
};
