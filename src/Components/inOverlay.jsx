import Overlay from "./Overlay";

/** Makes a dialog of a panel, whose state then lives inside the overlay. */
export const inOverlay = Panel => {
    const OverlaidPanel = props => (
        <Overlay onClose={props.onClose}>
            <Panel {...props} />
        </Overlay>
    );
    return OverlaidPanel;
};
