import { memo, useEffect, useState } from "react";
import { StyleSheet } from "react-native";

import AppText from "../../../Components/AppText";
import { useReference } from "../../../Components/services";
import Spread from "../../../Components/Spread";
import { useWords } from "../../../Components/words";
import { space } from "../../../Config/layout";

const MINUTE = 60 * 1000;
const HOUR = 60 * MINUTE;
const AGES = [
    ["days", 24 * HOUR],
    ["hours", HOUR],
    ["minutes", MINUTE],
];

const StockAge = memo(() => {
    const { t } = useWords();
    const refreshedAt = useReference(state => state.refreshedAt);
    const [now, setNow] = useState(Date.now);

    useEffect(() => {
        const timer = setInterval(() => setNow(Date.now()), MINUTE / 2);
        return () => clearInterval(timer);
    }, []);

    const age = now - refreshedAt;
    const [unit, length] = AGES.find(([, least]) => age >= least) ?? [
        "now",
        MINUTE,
    ];
    return (
        <AppText variant="caption" tone={age < HOUR ? "hint" : "warning"}>
            {t(`stockAge.${unit}`, { count: Math.floor(age / length) })}
        </AppText>
    );
});

const ResultsHeading = ({ count, isApproximate }) => {
    const { t } = useWords();
    const showsClosest = isApproximate && count > 0;
    return (
        <Spread style={styles.heading}>
            <AppText
                variant={showsClosest ? "label" : "tag"}
                tone={showsClosest ? "warning" : "text"}
                accessibilityLiveRegion="polite"
            >
                {t(showsClosest ? "products.closest" : "products.count", {
                    count,
                })}
            </AppText>
            <StockAge />
        </Spread>
    );
};

const styles = StyleSheet.create({ heading: { paddingBottom: space.sm } });

export default memo(ResultsHeading);
