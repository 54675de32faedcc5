import { type Change, Collection, type Identified } from "./collection";

export interface Grouping<Member, Group> {
	getGroupIds(member: Member): readonly string[];
	/** True if the two versions of a member give the same groups. */
	isEquivalent(previous: Member, next: Member): boolean;
	compareMembers(left: Member, right: Member): number;
	/** `members` are sorted. */
	buildGroup(id: string, members: [Member, ...Member[]]): Group;
}

/** Returns a collection of groups that follows `source`, rebuilding only the groups whose members change. */
export function createGroupCollection<
	Member extends Identified,
	Group extends Identified,
>(
	source: Collection<Member>,
	grouping: Grouping<Member, Group>,
): Collection<Group> {
	const groups = new Collection<Group>();
	const membersByGroupId = new Map<string, Member[]>();

	function addMember(member: Member): readonly string[] {
		const groupIds = grouping.getGroupIds(member);
		for (const groupId of groupIds) {
			const members = membersByGroupId.get(groupId);
			if (members) members.push(member);
			else membersByGroupId.set(groupId, [member]);
		}
		return groupIds;
	}

	function rebuildGroup(groupId: string): Group | undefined {
		const members = membersByGroupId.get(groupId);
		if (members?.length)
			return grouping.buildGroup(
				groupId,
				members.sort(grouping.compareMembers) as [Member, ...Member[]],
			);
		membersByGroupId.delete(groupId);
		return undefined;
	}

	function applyChanges(changes: Change<Member>[]): void {
		const memberIds = new Set(changes.map(({ id }) => id));
		const groupIds = new Set(
			changes.flatMap(({ previous }) =>
				previous ? grouping.getGroupIds(previous) : [],
			),
		);
		for (const groupId of groupIds)
			membersByGroupId.set(
				groupId,
				membersByGroupId
					.get(groupId)
					?.filter(({ id }) => !memberIds.has(id)) ?? [],
			);
		for (const { next } of changes)
			if (next)
				for (const groupId of addMember(next)) groupIds.add(groupId);
		groups.updateItems(groupIds, rebuildGroup);
	}

	for (const member of source.listItems()) addMember(member);
	groups.updateItems([...membersByGroupId.keys()], rebuildGroup);
	source.onChange((changes) =>
		applyChanges(
			changes.filter(
				({ previous, next }) =>
					!previous ||
					!next ||
					!grouping.isEquivalent(previous, next),
			),
		),
	);
	return groups;
}
