import { buildGoal, buildMeasurement, buildProfile } from '../../support/builders';
import { buildErrorResponse, type ContractClient } from './ContractClient';

const owner = buildProfile();
const member = buildProfile({ name: 'Priya', isOwner: false });

export function describeProfileContract(createClient: () => ContractClient) {
  describe('profiles and goals', () => {
    let client: ContractClient;

    const putProfile = (profile) => client.sendRequest(`PUT /profiles/${profile.id}`, profile);
    const putGoal = (goal) => client.sendRequest(`PUT /goals/${goal.id}`, goal);

    async function listDeletedIds() {
      const { items } = await client.listChanges();
      return items.filter(({ row }) => row === null).map(({ id }) => id);
    }

    beforeEach(async () => {
      client = createClient();
      await client.signIn();
      await putProfile(owner);
      await putProfile(member);
    });

    it('makes only the first profile the owner', async () => {
      const { items } = await client.listChanges();

      expect(items).toEqual([
        { entity: 'profile', id: owner.id, revision: 1, row: { ...owner, revision: 1 } },
        { entity: 'profile', id: member.id, revision: 2, row: { ...member, revision: 2 } },
      ]);
    });

    it('refuses a 17th profile', async () => {
      for (let profileCount = 2; profileCount < 16; profileCount += 1) {
        await putProfile(buildProfile());
      }

      const response = await putProfile(buildProfile());

      expect(response).toEqual(buildErrorResponse(409, 'profile_limit_reached'));
    });

    it('refuses to delete the owner', async () => {
      const response = await client.sendRequest(`DELETE /profiles/${owner.id}`);

      expect(response).toEqual(buildErrorResponse(409, 'owner_profile_required'));
    });

    it("deletes a profile's measurements and goal with it", async () => {
      const [measurement, goal] = [buildMeasurement(member), buildGoal(member)];
      await client.sendRequest(`PUT /measurements/${measurement.id}`, measurement);
      await putGoal(goal);

      await client.sendRequest(`DELETE /profiles/${member.id}`);

      expect(new Set(await listDeletedIds())).toEqual(
        new Set([member.id, measurement.id, goal.id]),
      );
    });

    it('refuses to recreate a deleted profile', async () => {
      await client.sendRequest(`DELETE /profiles/${member.id}`);

      expect(await putProfile(member)).toEqual(buildErrorResponse(410, 'row_deleted'));
    });

    it("deletes a profile's previous goal when it gets a new one", async () => {
      const previousGoal = buildGoal(member);
      await putGoal(previousGoal);

      await putGoal(buildGoal(member));

      expect(await listDeletedIds()).toEqual([previousGoal.id]);
    });

    it('refuses the goal of an unknown profile', async () => {
      const response = await putGoal(buildGoal(buildProfile()));

      expect(response).toEqual(buildErrorResponse(404, 'profile_not_found'));
    });
  });
}
