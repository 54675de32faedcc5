import type { Mix } from "@cratewell/models/mix";
import { useTranslation } from "react-i18next";
import { openListMenu } from "~/actions/playlist-menu";
import { GENERATED_LIST_ICONS } from "~/components/collection/generated-list-screen";
import { Mosaic } from "~/components/mosaic";
import { GridSkeleton } from "~/components/skeleton";
import { Tile } from "~/components/tile";
import { TileGrid } from "~/components/tile-grid";
import { useAccount } from "~/hooks/use-client";
import { useAvailableItems, useIsOffline } from "~/hooks/use-downloads";
import { EmptyState } from "~/primitives/empty-state";
import { useMixes } from "../mix/use-mixes";
import { EmptyLibrary } from "./empty-library";
import { useSectionBackdrop } from "./section-backdrop";
import { SectionHeader } from "./section-header";

const MAX_COLUMN_COUNT = 4;

function MixTile({ mix: { kind, trackIds } }: { mix: Mix }) {
	const { t } = useTranslation();
	const account = useAccount();
	const name = t(`library.mixes.${kind}.title`);
	return (
		<Tile
			href={`/mixes/${kind}`}
			title={name}
			subtitle={t(`library.mixes.${kind}.description`)}
			cover={
				<Mosaic
					trackIds={trackIds}
					name={name}
					icon={GENERATED_LIST_ICONS[kind]}
				/>
			}
			onContextMenu={(event) =>
				openListMenu(account, { name, trackIds }, event)
			}
		/>
	);
}

export function MixesSection() {
	const { t } = useTranslation();
	const {
		mixes: allMixes,
		hasTracks,
		isRefreshing,
		retryRefresh,
	} = useMixes();
	const mixes = useAvailableItems(allMixes);
	const isOffline = useIsOffline();
	useSectionBackdrop(mixes[0]?.trackIds[0]);

	const header = <SectionHeader summary={t("library.mixes.summary")} />;

	function renderEmptyState() {
		const skeleton = <GridSkeleton maxColumnCount={MAX_COLUMN_COUNT} />;
		if (!hasTracks || isOffline)
			return <EmptyLibrary skeleton={skeleton} />;
		if (isRefreshing)
			return (
				<>
					{header}
					{skeleton}
				</>
			);
		return (
			<EmptyState
				icon="mix"
				title={t("library.mixes.unavailable.title")}
				message={t("library.mixes.unavailable.message")}
				action={{
					label: t("common.tryAgain"),
					onPress: retryRefresh,
				}}
			/>
		);
	}

	return (
		<TileGrid
			items={mixes}
			getKey={({ kind }) => kind}
			renderTile={(mix) => <MixTile mix={mix} />}
			maxColumnCount={MAX_COLUMN_COUNT}
			header={mixes.length > 0 ? header : null}
			empty={renderEmptyState()}
		/>
	);
}
