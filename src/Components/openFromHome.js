/** Opens a route with only Home behind it. */
export const openFromHome = (navigation, route) =>
    navigation.reset({
        index: 1,
        routes: [navigation.getState().routes[0], route],
    });
