import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { useUser } from "../Components/services";
import { STACK_OPTIONS } from "../Config/navigation";
import PasswordScreen from "../Screens/account/PasswordScreen";
import ProfileScreen from "../Screens/account/ProfileScreen";
import SettingsScreen from "../Screens/account/SettingsScreen";
import QueueScreen from "../Screens/approval/QueueScreen";
import ReviewScreen from "../Screens/approval/ReviewScreen";
import HomeScreen from "../Screens/home/HomeScreen";
import OrderScreen from "../Screens/orders/OrderScreen";
import OrdersScreen from "../Screens/orders/OrdersScreen";
import UnsentScreen from "../Screens/orders/UnsentScreen";
import ConfirmationScreen from "../Screens/wizard/ConfirmationScreen";
import WizardScreen from "../Screens/wizard/WizardScreen";

const Stack = createNativeStackNavigator();

const SHARED_SCREENS = {
    Home: HomeScreen,
    Orders: OrdersScreen,
    Order: OrderScreen,
    Profile: ProfileScreen,
    Password: PasswordScreen,
    Settings: SettingsScreen,
};

const SCREENS_OF_ROLE = {
    dealer: {
        Wizard: WizardScreen,
        Confirmation: ConfirmationScreen,
        Unsent: UnsentScreen,
    },
    zi: { Queue: QueueScreen, Review: ReviewScreen },
};

// Its gesture and animation libraries are slow to load, and no other screen needs them.
const loadSlipScreen = () => require("../Screens/slips/SlipScreen").default;

const SignedInStack = () => {
    const screens = { ...SHARED_SCREENS, ...SCREENS_OF_ROLE[useUser().role] };
    return (
        <Stack.Navigator screenOptions={STACK_OPTIONS}>
            {Object.entries(screens).map(([name, component]) => (
                <Stack.Screen key={name} name={name} component={component} />
            ))}
            <Stack.Screen name="Slip" getComponent={loadSlipScreen} />
        </Stack.Navigator>
    );
};

export default SignedInStack;
