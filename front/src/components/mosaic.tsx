import { useAtomValue } from "jotai";
import { useMemo } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useAccount } from "~/hooks/use-client";
import { Icon } from "~/primitives/icon";
import type { IconName } from "~/primitives/icons";
import { RADII } from "~/theme/tokens";
import { Cover } from "./cover";

interface MosaicProps {
	trackIds: readonly string[];
	/** Gives the colours and initials when no track has artwork. */
	name: string;
	/** Defaults to the parent's width. */
	size?: number;
	/** Shown on a record label in the centre, which tells generated lists from playlists. */
	icon?: IconName;
}

/** The cover of a list of tracks: its first four distinct covers. */
export function Mosaic({ trackIds, name, size, icon }: MosaicProps) {
	const { covers } = useAccount().library;
	const keys = useAtomValue(
		useMemo(() => covers.createMosaicAtom(trackIds), [covers, trackIds]),
	);
	// Two or three covers repeat along the diagonals.
	const [
		topLeft = null,
		topRight,
		bottomLeft = topRight,
		bottomRight = topLeft,
	] = keys;
	const quadrants = { topLeft, topRight, bottomLeft, bottomRight };
	return (
		<View aria-hidden style={styles.frame(size)}>
			{keys.length > 1 ? (
				Object.entries(quadrants).map(
					([position, artworkKey = null]) => (
						<View key={position} style={styles.quadrant}>
							<Cover
								shape="square"
								artworkKey={artworkKey}
								name={name}
							/>
						</View>
					),
				)
			) : (
				<Cover
					artworkKey={topLeft}
					name={name}
					size={size}
					hasInitials={!icon}
				/>
			)}
			{icon && (
				<View style={styles.label}>
					<Icon name={icon} size="46%" isFilled />
				</View>
			)}
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	frame: (size: number | undefined) => ({
		width: size ?? "100%",
		aspectRatio: 1,
		flexDirection: "row",
		flexWrap: "wrap",
		overflow: "hidden",
		borderRadius: RADII.base,
	}),
	quadrant: { width: "50%" },
	label: {
		position: "absolute",
		left: "29%",
		top: "29%",
		width: "42%",
		height: "42%",
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADII.pill,
		backgroundColor: theme.colors.surface,
		boxShadow: "0 2px 12px rgba(0, 0, 0, 0.35)",
	},
}));
