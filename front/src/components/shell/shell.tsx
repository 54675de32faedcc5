import { Tabs } from "expo-router";
import { useAtomValue } from "jotai";
import { useState } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { DockHeightContext, useLayout } from "~/hooks/use-layout";
import { UploadHost } from "~/pages/upload/upload-host";
import { OverlayHost } from "~/primitives/overlay/overlay-host";
import { Backdrop } from "../backdrop";
import { backdropColorsAtom } from "../screen";
import { Dock } from "./dock";
import { Sidebar } from "./sidebar";
import { TAB_NAVIGATOR_PROPS } from "./tab-options";

function SharedBackdrop() {
	return <Backdrop colors={useAtomValue(backdropColorsAtom)} />;
}

/** Bottom tabs on phones, and a sidebar on wide screens, around the same screens. */
export function Shell() {
	const { isWide } = useLayout();
	const [dockHeight, setDockHeight] = useState(0);
	return (
		<DockHeightContext value={dockHeight}>
			<View style={styles.shell}>
				{isWide && <SharedBackdrop />}
				{isWide && <Sidebar />}
				<View role="main" style={styles.content}>
					<Tabs
						{...TAB_NAVIGATOR_PROPS}
						tabBar={(props) => (
							<Dock {...props} onHeightChange={setDockHeight} />
						)}
					>
						<Tabs.Screen name="(library)" />
						<Tabs.Screen name="upload" />
						<Tabs.Screen name="downloads" />
						<Tabs.Screen name="account" />
					</Tabs>
					<OverlayHost />
				</View>
				<UploadHost />
			</View>
		</DockHeightContext>
	);
}

const styles = StyleSheet.create({
	shell: { flex: 1, flexDirection: "row" },
	content: { flex: 1 },
});
