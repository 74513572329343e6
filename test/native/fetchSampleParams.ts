import axios from 'axios';
import { residentLogin, TEST_PASSWORD } from '../../dev/sample/testLogins';

/** Route params that name the sample's records, for each screen that needs some. */
export async function fetchSampleParams(): Promise<Record<string, object>> {
  const api = axios.create({ baseURL: process.env.API_URL });
  const login = { email: residentLogin.email, password: TEST_PASSWORD };
  const { token } = (await api.post('/auth/login', login)).data;

  async function fetchId(path: string, isSuitable = _record => true): Promise<string> {
    const { data } = await api.get(path, { headers: { authorization: `Bearer ${token}` } });
    return data.find(isSuitable).id;
  }

  const placeId = await fetchId('/places', place => place.stockings.length > 0);
  const sectionId = await fetchId('/laws', section => section.placeIds.length > 0);
  const productId = await fetchId('/products', product => product.kind === 'license');
  const projectId = await fetchId('/projects', project => project.active);
  const courseId = await fetchId('/courses');
  const vehicleId = await fetchId('/vehicles');
  return {
    ActivityLaws: { activity: 'fish' },
    Checkout: { productIds: [productId] },
    CourseDetail: { courseId },
    CourseRegistration: { courseId, startsBlank: false },
    LawMap: { sectionId },
    LawSection: { sectionId },
    LicenseDetail: { licenseId: await fetchId('/licenses') },
    ObservationDetail: { observationId: await fetchId('/observations') },
    ObservationForm: { projectId },
    PlaceDetail: { placeId },
    PlaceMap: { placeId },
    ProductDetail: { productId },
    Project: { projectId },
    Receipt: { orderId: await fetchId('/orders') },
    ResetPassword: { email: residentLogin.email },
    TagDetail: { tagId: await fetchId('/tags') },
    VehicleCheckout: { vehicleId },
    VehicleDetail: { vehicleId },
    VehicleForm: { type: 'boat' },
  };
}
