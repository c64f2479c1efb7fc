export const STATUS_LOOKS = {
    draft: { tone: "hint", icon: "file-document-edit-outline" },
    returned: { tone: "danger", icon: "alert-circle-outline" },
    queued: { tone: "warning", icon: "cloud-off-outline" },
    sending: { tone: "warning", icon: "cloud-upload-outline" },
    pending: { tone: "primary", icon: "clock-outline" },
    approved: { tone: "success", icon: "check-circle-outline" },
    cancelled: { tone: "danger", icon: "close-circle-outline" },
};

/** Tells apart the two faces of each unsent status. */
export const shownStatusOf = (draft, sendingId) => {
    if (draft.status === "queued") {
        return draft.id === sendingId ? "sending" : "queued";
    }
    return draft.returned ? "returned" : "draft";
};

export const isReturned = draft => shownStatusOf(draft) === "returned";
