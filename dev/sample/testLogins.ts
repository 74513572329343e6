export const TEST_PASSWORD = 'pinewater-test';

export const residentLogin = {
  email: 'resident@test.example',
  description: 'Adult resident with licenses and history',
};

export const nonresidentLogin = { email: 'visitor@test.example', description: 'Nonresident' };

export const juniorLogin = { email: 'junior@test.example', description: 'Ten-year-old resident' };

export const testLogins = [residentLogin, nonresidentLogin, juniorLogin];
