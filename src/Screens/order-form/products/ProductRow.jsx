import { memo } from "react";
import { View } from "react-native";

import { isOrderable } from "../../../../rules/reference";
import AppText from "../../../Components/AppText";
import Badge from "../../../Components/Badge";
import Captioned from "../../../Components/Captioned";
import { useReference } from "../../../Components/services";
import { themedStyles, useFitsTwoColumns } from "../../../Components/theme";
import Touchable from "../../../Components/Touchable";
import { useWords } from "../../../Components/words";
import { lineCard, row, space } from "../../../Config/layout";
import LineSum from "../../summary/LineSum";
import { useChecks } from "../orderFormContext";
import LineFlags from "./LineFlags";

const ProductRow = ({ product, whyDeclined, onPress }) => {
    const styles = useStyles();
    const { t, nameOf, price, quantity } = useWords();
    const isWide = useFitsTwoColumns();
    const stock = useReference(state => state.data.stock[product.id]);
    const line = useChecks(state =>
        state.order.lines.find(({ productId }) => productId === product.id),
    );

    return (
        <Touchable
            testID="product"
            onPress={() => onPress(product)}
            style={[styles.card, line && styles.ordered]}
        >
            <View style={isWide && styles.columns}>
                <Captioned
                    title={nameOf(product)}
                    caption={product.code}
                    style={isWide && styles.name}
                />
                <View
                    style={isWide ? styles.figuresBeside : styles.figuresBelow}
                >
                    <AppText variant="label" tone="primary">
                        {isOrderable(product)
                            ? price(product.dealerPrice, product.unit)
                            : t("products.noPrice")}
                    </AppText>
                    {product.mrp > 0 && (
                        <AppText variant="caption" tone="hint">
                            {t("products.mrp", { amount: product.mrp })}
                        </AppText>
                    )}
                    {stock > 0 ? (
                        <AppText variant="tag" tone="success">
                            {t("products.stock", {
                                quantity: quantity(stock, product.unit),
                            })}
                        </AppText>
                    ) : (
                        <Badge tone="danger">{t("products.outOfStock")}</Badge>
                    )}
                </View>
            </View>
            {whyDeclined && (
                <AppText role="alert" variant="tag" tone="danger">
                    {whyDeclined}
                </AppText>
            )}
            {line && <LineSum line={line} />}
            {line && <LineFlags line={line} />}
        </Touchable>
    );
};

const useStyles = themedStyles(colours => ({
    card: lineCard(colours),
    ordered: { borderColor: colours.primary },
    columns: { flexDirection: "row", gap: space.sm },
    name: { flex: 1 },
    figuresBeside: { alignItems: "flex-end", maxWidth: "50%" },
    figuresBelow: { ...row, flexWrap: "wrap", columnGap: space.smd },
}));

export default memo(ProductRow);
