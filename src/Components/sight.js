import { space } from "../Config/layout";

/** Follows what a ScrollView shows, and scrolls it just enough to show a field. */
export const createSight = scrollRef => {
    let top = 0;
    let room = 0;
    let keptField = null;
    let fieldAwaitingLayout = null;

    const bringIntoSight = field => {
        if (room === 0) {
            fieldAwaitingLayout = field ?? fieldAwaitingLayout;
            return;
        }
        fieldAwaitingLayout = null;
        const content = scrollRef.current?.getInnerViewRef();
        field?.measureLayout(content, (x, y, width, height) => {
            const leastTop = y + height + space.sm - room;
            const wanted = Math.min(Math.max(top, leastTop), y - space.sm);
            if (wanted !== top) {
                scrollRef.current?.scrollTo({
                    y: Math.max(0, wanted),
                    animated: false,
                });
            }
        });
    };

    return {
        bringIntoSight,
        keepInSight: field => {
            keptField = field;
            bringIntoSight(field);
        },
        release: field => {
            keptField = keptField === field ? null : keptField;
        },
        onScroll: ({ nativeEvent }) => {
            top = nativeEvent.contentOffset.y;
        },
        onLayout: ({ nativeEvent }) => {
            room = nativeEvent.layout.height;
            bringIntoSight(fieldAwaitingLayout ?? keptField);
        },
        onContentSizeChange: () => bringIntoSight(keptField),
    };
};
