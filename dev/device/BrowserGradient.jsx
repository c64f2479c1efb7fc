import { View } from "react-native";

const BrowserGradient = ({ colors, style, children }) => {
    const backgroundImage = `linear-gradient(to bottom right, ${colors.join()})`;
    return <View style={[style, { backgroundImage }]}>{children}</View>;
};

export default BrowserGradient;
