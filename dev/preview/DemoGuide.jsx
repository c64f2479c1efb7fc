import slipUrl from "../demo/depositSlip.jpg";
import { SAMPLE_PRODUCTS } from "../demo/sampleProducts.js";
import { describeLogin } from "../demo/users.js";
import logins from "../logins.json";

const DemoGuide = () => (
    <>
        <section>
            <h2>Logins</h2>
            <table>
                <tbody>
                    {logins.map(login => (
                        <tr key={login.employeeId}>
                            <td>
                                <code>{login.employeeId}</code>
                            </td>
                            <td>
                                <code>{login.password}</code>
                            </td>
                            <td>{describeLogin(login)}</td>
                        </tr>
                    ))}
                </tbody>
            </table>
        </section>
        <section>
            <a href={slipUrl} download="deposit-slip.jpg">
                Download a slip to attach
            </a>
            <h2>Products to try</h2>
            <table>
                <tbody>
                    {Object.values(SAMPLE_PRODUCTS).map(product => (
                        <tr key={product.id}>
                            <td>
                                <code>{product.code}</code>
                            </td>
                            <td>{product.nameEn}</td>
                            <td>
                                {product.stock > 0
                                    ? `৳${product.dealerPrice}`
                                    : "None in stock"}
                            </td>
                        </tr>
                    ))}
                </tbody>
            </table>
        </section>
    </>
);

export default DemoGuide;
