import { useLayoutEffect, useMemo, useRef, useState } from "react";
import { Keyboard } from "react-native";

import List from "./List";

const MOST_ROWS_ON_SCREEN = 40;
const SCROLLING_DRAW_DISTANCE = 250;

/** A list that each keystroke replaces. Until it is scrolled, only the rows in sight cost time. */
const ResultList = ({ data, ...props }) => {
    const list = useRef(null);
    const [scrolledData, setScrolledData] = useState(null);
    const isScrolled = scrolledData === data;
    const firstRows = useMemo(() => data.slice(0, MOST_ROWS_ON_SCREEN), [data]);

    useLayoutEffect(() => {
        if (scrolledData && !isScrolled) {
            list.current.scrollToTop();
            setScrolledData(null);
        }
    }, [scrolledData, isScrolled]);

    return (
        <List
            ref={list}
            data={isScrolled ? data : firstRows}
            drawDistance={isScrolled ? SCROLLING_DRAW_DISTANCE : 0}
            maxItemsInRecyclePool={0}
            onScroll={({ nativeEvent }) =>
                nativeEvent.contentOffset.y > 0 && setScrolledData(data)
            }
            onScrollBeginDrag={Keyboard.dismiss}
            {...props}
        />
    );
};

export default ResultList;
